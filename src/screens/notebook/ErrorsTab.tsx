import { MistakeList } from './MistakeList';
import { useMistakeGroups } from './useMistakeGroups';

export const ErrorsTab = ({ chapterId }: { chapterId: string }) => (
  <MistakeList groups={useMistakeGroups().filter(group => group.chapterId === chapterId)} />
);
