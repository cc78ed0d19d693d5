const addTimeZoneControl = require('./addTimeZoneControl.js')
const SkiaEnvironment = require('./skiaEnvironment.js')

module.exports = addTimeZoneControl(SkiaEnvironment)
