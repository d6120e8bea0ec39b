import { registerRootComponent } from "expo";
import App from "@/app/App";
import { startApp } from "@/stores/startup";

startApp();
registerRootComponent(App);
