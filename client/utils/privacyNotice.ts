/** What the student agrees to by continuing from Onboarding. */
export const PRIVACY_NOTICE =
  'Your photos, problems and notes go to outside AI providers (OpenAI and Anthropic) for analysis. ' +
  "Please don't photograph names, faces or other personal data.";
