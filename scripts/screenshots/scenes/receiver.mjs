const NO_RECEIVER = { settings: { receiverUrl: '' } }

export default [
  {
    name: 'receiver-empty',
    options: NO_RECEIVER,
    setUpScene: (app) => app.pressControl('Connect a receiver'),
  },
  {
    name: 'receiver-invalid',
    options: NO_RECEIVER,
    async setUpScene(app) {
      await app.pressControl('Connect a receiver')
      await app.typeText('Address', 'localhost:87650')
      await app.pressControl('Connect')
    },
  },
  {
    name: 'receiver-sending',
    isScreen: true,
    async setUpScene(app) {
      await app.openRoute('Receiver')
      await app.waitForText('/s')
    },
  },
  {
    name: 'receiver-no-answer',
    async setUpScene(app) {
      await app.runInApp(({ fakeReceiver }) => fakeReceiver.setScenario('refused'))
      await app.openRoute('Receiver')
      await app.waitForText('No answer yet')
    },
  },
]
