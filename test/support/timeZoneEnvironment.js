const { TestEnvironment } = require('jest-environment-node')

const addTimeZoneControl = require('./addTimeZoneControl.js')

module.exports = addTimeZoneControl(TestEnvironment)
