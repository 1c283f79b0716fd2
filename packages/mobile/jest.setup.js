// Drops the bottom sheet's warning about node handles, which the test renderer does not have.
const logWarning = console.warn;

console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};

// React Native's mock reports 200% text, which would select the stacked layouts in every test.
const { Dimensions } = require('react-native');
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
