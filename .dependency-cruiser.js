const TESTS = "\\.test\\.tsx?$|/test/";

/** The app's layers, from top to bottom. A layer imports only from itself and those below. */
const APP_LAYERS = [
  "routes",
  "pages",
  "hooks|components",
  "auth|sync",
  "redux|services",
  "api|domain|theme|i18n",
];

function forbidImports(name, from, to) {
  return { name, severity: "error", from: { pathNot: TESTS, ...from }, to };
}

export default {
  forbidden: [
    forbidImports(
      "packages-import-only-packages",
      { path: "^packages/" },
      { path: "^(apps|dev|e2e|bench)/" },
    ),
    forbidImports("packages-are-pure", { path: "^packages/" }, { dependencyTypes: ["core"] }),
    forbidImports("apps-import-no-tooling", { path: "^apps/" }, { path: "^(dev|e2e|bench)/" }),
    forbidImports(
      "apps-are-independent",
      { path: "^apps/([^/]+)/" },
      { path: "^apps/", pathNot: "^apps/$1/" },
    ),
    ...APP_LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        "app-layers-import-downwards",
        { path: `^apps/mobile/src/(${layer})/` },
        { path: `^apps/mobile/src/(${APP_LAYERS.slice(0, index + 1).join("|")})/` },
      ),
    ),
    forbidImports(
      "only-entry-points-import-adapters",
      { path: "^apps/mobile/src/(?!infrastructure/)" },
      { path: "^apps/mobile/src/infrastructure/" },
    ),
    forbidImports(
      "sync-imports-no-react-or-expo",
      { path: "^apps/mobile/src/sync/" },
      { path: "node_modules/(react|expo)[-/]" },
    ),
    forbidImports(
      "services-import-no-routes",
      { path: "^apps/server/src/.*[sS]ervice\\.ts$" },
      { path: "/routes\\.ts$" },
    ),
    forbidImports(
      "repositories-import-no-services",
      { path: "^apps/server/src/.*[rR]epository\\.ts$" },
      { path: "^apps/server/src/.*(routes|[sS]ervice)\\.ts$" },
    ),
    forbidImports(
      "no-import-cycles",
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(apps|dev|e2e|bench)/.*(dist|\\.data|\\.expo|test-results)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
  },
};
