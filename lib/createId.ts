import { getRandomBytes } from "expo-crypto";
import { customRandom, urlAlphabet } from "nanoid";

const ID_LENGTH = 21;

/** Returns a nanoid. Hermes has no global `crypto`, so expo-crypto is the source. */
export const createId = customRandom(urlAlphabet, ID_LENGTH, getRandomBytes);
