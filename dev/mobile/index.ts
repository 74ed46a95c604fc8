import { App } from "@hazroom/mobile/src/App";
import { createDependencies } from "@hazroom/mobile/src/infrastructure/createDependencies";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { TestLogins } from "./TestLogins";

const dependencies = createDependencies();

registerRootComponent(() => createElement(App, { dependencies, signInAccessory: TestLogins }));
