/** Returns a createId function whose ids sort in creation order. */
export function createIdSequence() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `id-${String(idCount).padStart(6, '0')}`;
  };
}
