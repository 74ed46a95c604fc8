const PLATFORMS = ["ios", "android"];

/** Prefixes of the packages that publish ES modules, JSX or Flow, which Babel must compile. */
const UNCOMPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@noble",
  "@react-navigation",
  "@reduxjs",
  "@scure",
  "@sentry",
  "exifreader",
  "immer",
  "react-redux",
  "standard-navigation",
  "uuid",
];

module.exports = {
  testTimeout: 120_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/../../e2e/native"],
    // The preset's transform, with React Compiler as in the builds.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    // Vitest runs the `.test.ts` files, which import no React Native.
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
