import { createDeviceServices } from "../../adapters/createDeviceServices";
import { registerPhoneApp } from "../../app/registerPhoneApp";
import { createFakeBilling } from "../billing.fake";

registerPhoneApp({ ...createDeviceServices(), billing: createFakeBilling() });
