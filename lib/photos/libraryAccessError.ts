export class LibraryAccessError extends Error {
  constructor() {
    super("The system denied access to the photo library");
    this.name = "LibraryAccessError";
  }
}
