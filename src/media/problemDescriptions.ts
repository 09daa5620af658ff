import { i18n } from '../i18n';
import type { AttachmentProblem } from './attachmentThunks';
import { MAX_ATTACHMENT_COUNT } from './fileFormats';

export interface ProblemDescription {
  title: string;
  hint: string | null;
  fileNames: string[];
}

/** Files that were refused for the same reason share one description. */
export function describeProblems(problems: AttachmentProblem[]): ProblemDescription[] {
  const descriptionByTitle = new Map<string, ProblemDescription>();
  for (const problem of problems) {
    const title = getTitle(problem);
    const description = descriptionByTitle.get(title) ?? {
      title,
      hint: getHint(problem),
      fileNames: [],
    };
    if ('name' in problem) {
      description.fileNames.push(problem.name);
    }
    descriptionByTitle.set(title, description);
  }
  return [...descriptionByTitle.values()];
}

function getTitle(problem: AttachmentProblem): string {
  switch (problem.reason) {
    case 'tooLarge':
      return i18n.t('media.problems.tooLarge', { maxMegabytes: problem.maxMegabytes });
    case 'tooMany':
      return i18n.t('media.problems.tooMany', { maxCount: MAX_ATTACHMENT_COUNT });
    default:
      return i18n.t(`media.problems.${problem.reason}`);
  }
}

function getHint({ reason }: AttachmentProblem): string | null {
  switch (reason) {
    case 'unsupported':
      return i18n.t('errors.unsupported_file_type');
    case 'denied':
    case 'pickerFailed':
    case 'unreadable':
      return i18n.t(`media.problems.${reason}Hint`);
    default:
      return null;
  }
}
