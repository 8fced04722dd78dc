import { useSettings } from '../ui/settings.js';

const DEFAULT_CHOICES = { mode: 'flashcards', reverse: false, byEar: false };

/** How a collection was last studied, so that it resumes the same way. */
export const useStudyChoices = (collectionId) =>
  useSettings((settings) => settings.studyChoices[collectionId]) ?? DEFAULT_CHOICES;

export function rememberStudyChoices(collectionId, changes) {
  const { studyChoices } = useSettings.getState();
  const known = studyChoices[collectionId] ?? DEFAULT_CHOICES;
  if (Object.keys(changes).every((name) => known[name] === changes[name])) return;
  useSettings.setState({
    studyChoices: { ...studyChoices, [collectionId]: { ...known, ...changes } },
  });
}

export function forgetStudyChoices(collectionIds) {
  const kept = Object.entries(useSettings.getState().studyChoices).filter(
    ([id]) => !collectionIds.includes(id),
  );
  useSettings.setState({ studyChoices: Object.fromEntries(kept) });
}
