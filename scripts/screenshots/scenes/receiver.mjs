const NO_RECEIVER = { settings: { receiverUrl: '' } }

export default [
  {
    name: 'receiver-empty',
    options: NO_RECEIVER,
    run: (app) => app.press('Connect a receiver'),
  },
  {
    name: 'receiver-invalid',
    options: NO_RECEIVER,
    async run(app) {
      await app.press('Connect a receiver')
      await app.type('Address', 'localhost:87650')
      await app.press('Connect')
    },
  },
  {
    name: 'receiver-sending',
    isScreen: true,
    async run(app) {
      await app.navigate('Receiver')
      await app.waitForText('/s')
    },
  },
  {
    name: 'receiver-no-answer',
    async run(app) {
      await app.runInApp(({ fakeReceiver }) => fakeReceiver.setScenario('refused'))
      await app.navigate('Receiver')
      await app.waitForText('No answer yet')
    },
  },
]
