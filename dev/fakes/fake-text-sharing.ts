import type { TextSharing } from '@/services/text-sharing';

export class FakeTextSharing implements TextSharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
