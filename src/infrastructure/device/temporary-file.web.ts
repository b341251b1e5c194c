/** Returns the bytes of the object URL `uri` and revokes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const buffer = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(buffer);
}
