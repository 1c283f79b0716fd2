// Drops the bottom sheet's warning about node handles, which the test renderer does not have.
const logWarning = console.warn;

console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};
