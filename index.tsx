import { createDeviceServices } from "./adapters/createDeviceServices";
import { registerPhoneApp } from "./app/registerPhoneApp";

registerPhoneApp(createDeviceServices());
