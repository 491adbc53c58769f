/** A page whose records are JSON text, so that a response needs neither to parse nor to serialise them. */
export class JsonPage {
  #itemsJson;

  constructor(itemTexts, nextCursor) {
    this.#itemsJson = `[${itemTexts.join()}]`;
    this.nextCursor = nextCursor;
  }

  /** Parses the records on each read. */
  get items() {
    return JSON.parse(this.#itemsJson);
  }

  get json() {
    return `{"items":${this.#itemsJson},"nextCursor":${JSON.stringify(this.nextCursor)}}`;
  }
}
