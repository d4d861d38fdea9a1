import type { FakeBillingMode } from "./billing.fake";

export interface Parameter {
  group:
    "Plan and store" | "Photos and storage" | "Camera state" | "Phone position";
  label: string;
  defaultLabel: string;
  /** The labels of the values that the control panel offers. */
  options: Record<string, string>;
}

const BILLING_OPTIONS: Record<Exclude<FakeBillingMode, "ok">, string> = {
  slow: "Slow",
  offline: "Offline",
  empty: "Offline, lists no purchase",
  declined: "Declines payment",
  cancelled: "Payment sheet is canceled",
  expired: "Subscription expired",
  suspended: "Subscription on hold (A fixes it)",
  pending: "Needs approval (A approves, R refuses)",
  askToBuy: "Ask to Buy (A approves)",
};

/** The URL parameters other than `sample`. */
export const PARAMETERS = {
  plan: {
    group: "Plan and store",
    label: "Plan",
    defaultLabel: "Free",
    options: { pro: "Pro", unverified: "Pro, unconfirmed" },
  },
  billing: {
    group: "Plan and store",
    label: "App store",
    defaultLabel: "Working",
    options: BILLING_OPTIONS,
  },
  currency: {
    group: "Plan and store",
    label: "Prices",
    defaultLabel: "US dollars",
    options: { IDR: "Indonesian rupiah" },
  },
  captureCount: {
    group: "Plan and store",
    label: "Captures used today",
    defaultLabel: "As counted",
    options: { 0: "0", 9: "9", 10: "10" },
  },
  importCount: {
    group: "Plan and store",
    label: "Imports used today",
    defaultLabel: "As counted",
    options: { 0: "0", 4: "4", 5: "5" },
  },
  photoCount: {
    group: "Photos and storage",
    label: "Sample photos",
    defaultLabel: "As stored",
    options: { 0: "None", 20: "20", 500: "500", 10000: "10,000" },
  },
  photoLongEdge: {
    group: "Photos and storage",
    label: "Photo size",
    defaultLabel: "Full",
    options: { 256: "256 px" },
  },
  libraryPermission: {
    group: "Photos and storage",
    label: "Library access",
    defaultLabel: "Allowed",
    options: { denied: "Denied" },
  },
  disk: {
    group: "Photos and storage",
    label: "Storage",
    defaultLabel: "Working",
    options: { full: "Full", slow: "Slow", unreadable: "Unreadable" },
  },
  cameraPermission: {
    group: "Camera state",
    label: "Camera access",
    defaultLabel: "Allowed",
    options: { denied: "Denied" },
  },
  camera: {
    group: "Camera state",
    label: "Fault",
    defaultLabel: "None",
    options: {
      starting: "Never starts",
      noFrames: "No live frames",
      interrupted: "Used by another app",
      error: "Fails to open",
      crash: "Crashes the screen",
    },
  },
  thermal: {
    group: "Camera state",
    label: "Temperature",
    defaultLabel: "Normal",
    options: { serious: "Hot" },
  },
  frameRate: {
    group: "Camera state",
    label: "Frame rate",
    defaultLabel: "30 fps",
    options: { 8: "8 fps", 15: "15 fps" },
  },
  orientation: {
    group: "Phone position",
    label: "Orientation",
    defaultLabel: "Upright",
    options: {
      left: "Turned clockwise",
      down: "Upside down",
      right: "Turned counterclockwise",
    },
  },
  tilt: {
    group: "Phone position",
    label: "Tilt",
    defaultLabel: "Level",
    options: { "-8": "8° counterclockwise", 3: "3° clockwise" },
  },
  pitch: {
    group: "Phone position",
    label: "Aim",
    defaultLabel: "At the horizon",
    options: { 45: "45° down", 85: "85° down", 90: "Straight down" },
  },
} satisfies Record<string, Parameter>;

type ParameterName = keyof typeof PARAMETERS | "sample";

export function getParameter(name: ParameterName): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Changes the URL without a reload. An empty `value` removes the parameter. */
export function setParameter(name: ParameterName, value: string): void {
  const url = new URL(location.href);
  if (value === "") url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(null, "", url);
}
