import type { Control } from 'react-hook-form';
import type { Choices } from 'core/plan/plan';

export interface FieldProps {
  control: Control<Choices>;
}
