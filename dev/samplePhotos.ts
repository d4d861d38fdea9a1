import { Asset } from "expo-asset";

import event1 from "./sample-photos/event-1.jpg";
import event2 from "./sample-photos/event-2.jpg";
import event3 from "./sample-photos/event-3.jpg";
import food1 from "./sample-photos/food-1.jpg";
import food2 from "./sample-photos/food-2.jpg";
import food3 from "./sample-photos/food-3.jpg";
import general1 from "./sample-photos/general-1.jpg";
import general2 from "./sample-photos/general-2.jpg";
import night1 from "./sample-photos/night-1.jpg";
import night2 from "./sample-photos/night-2.jpg";
import night3 from "./sample-photos/night-3.jpg";
import pet1 from "./sample-photos/pet-1.jpg";
import pet2 from "./sample-photos/pet-2.jpg";
import pet3 from "./sample-photos/pet-3.jpg";
import portrait1 from "./sample-photos/portrait-1.jpg";
import portrait2 from "./sample-photos/portrait-2.jpg";
import street1 from "./sample-photos/street-1.jpg";
import street2 from "./sample-photos/street-2.jpg";
import travel1 from "./sample-photos/travel-1.jpg";
import travel2 from "./sample-photos/travel-2.jpg";
import travel3 from "./sample-photos/travel-3.jpg";

const SAMPLE_ASSETS: Record<string, number> = {
  "event-1": event1,
  "event-2": event2,
  "event-3": event3,
  "food-1": food1,
  "food-2": food2,
  "food-3": food3,
  "general-1": general1,
  "general-2": general2,
  "night-1": night1,
  "night-2": night2,
  "night-3": night3,
  "pet-1": pet1,
  "pet-2": pet2,
  "pet-3": pet3,
  "portrait-1": portrait1,
  "portrait-2": portrait2,
  "street-1": street1,
  "street-2": street2,
  "travel-1": travel1,
  "travel-2": travel2,
  "travel-3": travel3,
};

export const SAMPLE_NAMES = Object.keys(SAMPLE_ASSETS);

export function getSampleUri(sampleName: string): string {
  if (!(sampleName in SAMPLE_ASSETS)) {
    throw new Error(
      `sample "${sampleName}" is not one of ${SAMPLE_NAMES.join(", ")}`,
    );
  }
  return Asset.fromModule(SAMPLE_ASSETS[sampleName]).uri;
}
