import type { BlockInput, BlockInputField } from '@/lib/schedule/blockInput';

export interface FieldGroupProps {
  input: BlockInput;
  invalidFields: BlockInputField[];
  onChange: (changes: Partial<BlockInput>) => void;
}
