/** Records each prompt and resolves to 'success' until setResult sets another result. */
export function createFakeAuthentication() {
  const promptMessages = [];
  let result = 'success';
  return {
    promptMessages,
    setResult(nextResult) {
      result = nextResult;
    },
    async authenticate(promptMessage) {
      promptMessages.push(promptMessage);
      return result;
    },
  };
}
