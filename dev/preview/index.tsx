import { registerRootComponent } from "expo";
import { PhoneApp } from "./src/PhoneApp";
import { PreviewPage } from "./src/PreviewPage";

// The app runs in a frame of its own, so that its window size and its modals are a phone's.
const isPhoneFrame = new URLSearchParams(window.location.search).has("phone");

registerRootComponent(isPhoneFrame ? PhoneApp : PreviewPage);
