import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**", "bench/**"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "**/test-results/"]),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      "no-undef": "off",
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{apps,packages,dev}/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "**/*.config.ts"],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{apps,dev}/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    // Jest's module factories and Expo's configuration files are CommonJS.
    files: ["{apps,dev}/mobile/**/*.{js,test.tsx}", "apps/mobile/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
