// Jest gives a test file a copy of process.env, so assigning TZ there leaves Date unchanged. An
// environment runs outside that sandbox, and can give tests a `setTimeZone` that does change it.

const originalTimeZone = process.env.TZ

function setTimeZone(timeZone = originalTimeZone) {
  if (timeZone === undefined) delete process.env.TZ
  else process.env.TZ = timeZone
}

module.exports = function addTimeZoneControl(Environment) {
  return class extends Environment {
    async setup() {
      await super.setup()
      this.global.setTimeZone = setTimeZone
    }
  }
}
