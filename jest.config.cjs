/** Published as ES modules or as untranspiled source, so Babel must read them. */
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@notifee",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/screens"],
    testMatch: ["**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED.join("|")})`,
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
  })),
};
