// The parts of expo-file-system that the adapters use, held in `entriesByUri`.
export const entriesByUri = new Map();
export const Paths = { cache: { uri: 'cache' } };

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get size() {
    return entriesByUri.get(this.uri).bytes.length;
  }
  get lastModified() {
    return entriesByUri.get(this.uri).lastModified;
  }
  write(content) {
    entriesByUri.set(this.uri, { bytes: Buffer.from(content), lastModified: Date.now() });
  }
  async bytes() {
    return entriesByUri.get(this.uri).bytes;
  }
  async move(destination) {
    entriesByUri.set(destination.uri, entriesByUri.get(this.uri));
    this.delete();
  }
  delete() {
    entriesByUri.delete(this.uri);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn(async () => new Directory('picked'));

  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  createFile(name) {
    return new File(this, name);
  }
  list() {
    return [...entriesByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
