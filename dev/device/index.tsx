import { initializeDeviceServices } from "../../adapters/initializeDeviceServices";
import { registerPhoneApp } from "../../app/registerPhoneApp";
import { FakeBilling } from "../billing.fake";

registerPhoneApp({
  ...initializeDeviceServices(),
  billing: new FakeBilling(),
});
