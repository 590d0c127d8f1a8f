jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

const { configure } = require("@testing-library/react-native");

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive at any time, not only inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
