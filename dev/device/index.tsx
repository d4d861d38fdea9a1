import { initializeDeviceServices } from "../../adapters/initializeDeviceServices";
import { registerPhoneApp } from "../../app/registerPhoneApp";
import { createFakeBilling } from "../billing.fake";

registerPhoneApp({
  ...initializeDeviceServices(),
  billing: createFakeBilling(),
});
