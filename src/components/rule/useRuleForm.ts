import { useState } from 'react';

import type { LengthUnit } from '@app-types/settings';
import type { GradeRule, SizeBreak } from '@app-types/style';
import { type Form, useForm } from '@hooks/useForm';
import { useUnit } from '@hooks/useUnit';
import type { RuleFields } from '@services/editing/rules';
import { NO_MOVEMENT } from '@services/grading/movement';
import {
  createChoiceField,
  createNameField,
  createTextField,
  type Field,
} from '@services/validation/fields';
import { MAX_TEXT_LENGTH } from '@services/validation/limits';

import { createIncrementFields } from './IncrementFields';

type RuleFormFields = ReturnType<typeof createIncrementFields> & {
  name: Field<string, string>;
  rationale: Field<string, string>;
  breaks: Field<readonly SizeBreak[], readonly SizeBreak[]>;
};

export interface RuleForm extends Form<RuleFormFields> {
  /** The rule as typed so far. An invalid number keeps its previous value. */
  readonly draft: RuleFields;
  /** Fills in fields with exact values, which typed text would round. */
  fillDraft(fields: Partial<RuleFields>): void;
}

const BLANK_RULE: RuleFields = { name: '', rationale: '', ...NO_MOVEMENT };

function createRuleFormFields(rule: RuleFields, unit: LengthUnit): RuleFormFields {
  return {
    name: createNameField(rule.name),
    ...createIncrementFields(rule, unit),
    breaks: createChoiceField(rule.breaks),
    rationale: createTextField(rule.rationale, MAX_TEXT_LENGTH.rationale),
  };
}

export function useRuleForm(storedRule: GradeRule | null): RuleForm {
  const unit = useUnit();
  const [filledRule, setFilledRule] = useState<RuleFields | null>(null);
  const initialRule = filledRule ?? storedRule ?? BLANK_RULE;
  const form = useForm(createRuleFormFields(initialRule, unit));
  const draft = {
    ...initialRule,
    ...form.validValues,
    name: form.inputs.name,
    rationale: form.inputs.rationale,
  };

  return {
    ...form,
    isDirty: form.isDirty || filledRule !== null,
    draft,
    fillDraft(fields) {
      setFilledRule({ ...draft, ...fields });
      form.resetForm();
    },
    resetForm() {
      setFilledRule(null);
      form.resetForm();
    },
  };
}
