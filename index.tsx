import { initializeDeviceServices } from "./adapters/initializeDeviceServices";
import { registerPhoneApp } from "./app/registerPhoneApp";

registerPhoneApp(initializeDeviceServices());
