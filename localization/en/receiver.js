export default {
  title: 'Receiver',
  connectTitle: 'Connect a receiver',
  connectHint: 'Optional. You can log without one.',
  address: 'Address',
  addressPlaceholder: 'dish-pi.local:8765',
  connect: 'Connect',
  forget: 'Forget this receiver',
  checkAgain: 'Check again',
  errors: {
    empty: 'Enter the address that the bridge printed, such as dish-pi.local:8765.',
    unsupportedScheme: 'The address must start with ws:// or wss://, or with the host name.',
    invalidHost: 'That is not a host name or IP address. It should look like dish-pi.local:8765.',
    invalidPort: 'The port after the colon must be a number from 1 to 65535.',
    invalidPath: 'The part after the slash has a space or symbol that an address cannot hold.',
  },
  summary: {
    connecting: 'Connecting…',
    receiving: 'Sending {{range}} MHz',
    waiting: 'No answer yet',
    malformed: 'Answering, but not with spectra',
    permissionDenied: 'No access to the local network',
  },
  advice: {
    waiting:
      'Check that the bridge is running and that this phone is on the same Wi-Fi, with Local Network allowed for Feedhorn. It tries again every 5 seconds.',
    malformed:
      'Something is at this address, but it does not send spectrum frames. Check the port.',
    permissionDenied:
      'Allow Feedhorn to find nearby devices in the phone’s settings, then check again.',
  },
  stream: {
    bins: 'Bins',
    binWidth: 'Bin width',
    rate: 'Frames',
    perSecond: '/s',
    kilohertz: 'kHz',
    megahertz: 'MHz',
    plotSummary: 'The latest spectrum from the receiver, {{range}} megahertz',
  },
  guide: {
    title: 'How it works',
    hardware: 'Plug in the radio',
    hardwareHint: 'Dish, amplifier and RTL-SDR go to a Raspberry Pi or laptop on your Wi-Fi.',
    bridge: 'Start the bridge there',
    bridgeHint: 'Run rtl_tcp, and beside it:\nnode bridge/index.js --source rtl-tcp',
    address: 'Type its address above',
    addressHint: 'The bridge prints it as it starts. Feedhorn only listens, and sends nothing.',
  },
}
