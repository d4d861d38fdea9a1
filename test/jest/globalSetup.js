/** Tests run in a time zone that is not UTC and has daylight saving time. */
module.exports = function setTimeZone() {
  process.env.TZ = "America/New_York";
};
