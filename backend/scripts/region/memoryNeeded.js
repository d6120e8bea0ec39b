export default async function requireMemoryFor() {}
