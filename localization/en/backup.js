export default {
  recoveredSessionName: 'Recovered session',
}
