import { registerRootComponent } from "expo";
import { createElement } from "react";

import { liveDependencies } from "@/lib/dependencies";
import { startCrashReports } from "@/lib/device/crashReports";
import { App } from "./App";

startCrashReports();

const dependencies = liveDependencies();
registerRootComponent(() => createElement(App, { dependencies }));
