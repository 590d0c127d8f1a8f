import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs } from "typescript-eslint";

const TEST_FILES = ["{test,bench}/**/*.{ts,tsx}", "**/*.test.ts", "*.{ts,mts}"];

// Imports go one way: test and bench → dev → apps → packages.
const TEST_IMPORTS = {
  regex: "^(\\.\\./)+(test|bench)/",
  message: "Only tests and benchmarks import test code.",
};
const DEV_IMPORTS = {
  regex: "^@tidyshift/(fakes|dev-server|preview)|^(\\.\\./)+dev/",
  message: "A dev entry point passes stand-ins in.",
};
const MOBILE_IMPORTS = {
  regex: "^@tidyshift/mobile|^(\\.\\./)+(apps/)?mobile/",
  message: "Move shared code to packages/.",
};
const SERVER_IMPORTS = {
  regex: "^@tidyshift/server|^(\\.\\./)+(apps/)?server/",
  message: "Move shared code to packages/.",
};
const ADAPTER_IMPORTS = {
  regex: "/adapters/",
  message: "Use a port. Only the entry point imports adapters.",
};
const BARREL_IMPORTS = {
  regex: "^(lucide-react-native|@expo-google-fonts/inter)$",
  allowTypeImports: true,
  message: "Import the single icon or font; Metro bundles the whole barrel.",
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/*.generated.ts",
    "apps/mobile/{android,ios}",
    ".data",
    "screenshots",
    "test-results",
  ]),
  {
    files: ["apps/mobile/**", "dev/preview/**", "dev/fakes/src/mobile/**"],
    extends: [expoConfig],
    // The type checker already resolves every import, and does so much faster.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/default": "off",
      "import/export": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TEST_FILES, extends: [configs.strict] },
  { rules: { curly: "error", eqeqeq: "error", "no-nested-ternary": "error" } },
  restrictImports(["dev/**/*.{ts,tsx}"], [TEST_IMPORTS]),
  restrictImports(
    ["packages/**/*.ts"],
    [TEST_IMPORTS, DEV_IMPORTS, MOBILE_IMPORTS, SERVER_IMPORTS],
  ),
  restrictImports(
    ["apps/server/**/*.ts"],
    [TEST_IMPORTS, DEV_IMPORTS, MOBILE_IMPORTS],
  ),
  restrictImports(
    ["apps/mobile/*.{ts,tsx}"],
    [TEST_IMPORTS, DEV_IMPORTS, SERVER_IMPORTS],
  ),
  restrictImports(
    ["apps/mobile/src/**/*.{ts,tsx}"],
    [
      TEST_IMPORTS,
      DEV_IMPORTS,
      SERVER_IMPORTS,
      ADAPTER_IMPORTS,
      BARREL_IMPORTS,
    ],
  ),
);
