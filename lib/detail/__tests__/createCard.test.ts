import { expectLoggedError } from "../../../test/loggedErrors";
import { phone } from "../../../test/testPhone";
import { createI18n } from "../../localization/createI18n";
import type { Photo } from "../../photos/photo";
import { createCard } from "../createCard";

function createGermanCard(photo: Photo) {
  return createCard(
    photo,
    photo.unstyledPreviewPath,
    createI18n("de"),
    phone.createServices(),
  );
}

describe("createCard", () => {
  it("labels the card in the user's language", async () => {
    await createGermanCard(phone.seedPhotos(1)[0]);
    expect(phone.textRenderer.renderedTexts).toEqual([
      "Vorher",
      "Nachher",
      "Essen · Frisch",
      "Scenetone",
    ]);
  });

  it("resolves to null if a file is missing", async () => {
    const [photo] = phone.seedPhotos(1);
    phone.disk.files.clear();
    expectLoggedError("Failed to render a card");
    expect(await createGermanCard(photo)).toBeNull();
  });
});
