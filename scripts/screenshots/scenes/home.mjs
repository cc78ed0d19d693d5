const FRESH_INSTALL = { startUT: '2025-05-31T02:41:00Z', settings: { receiverUrl: '' } }

export default [{ name: 'home-empty', isScreen: true, options: FRESH_INSTALL, run() {} }]
