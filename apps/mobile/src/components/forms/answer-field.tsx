import type { ReactElement } from 'react';
import type { FormField } from '@salon/core/contract/forms';
import type { Point } from '@salon/core/drawing/geometry';
import type { GivenAnswers } from '@salon/core/forms/answers';
import { limits } from '@salon/core/limits';
import { SignaturePad } from '@/components/signature/signature-pad';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';
import { Checkbox } from '@/components/ui/toggles';

type Answer = GivenAnswers[string];

interface AnswerFieldProps {
  field: FormField;
  answer: Answer;
  onAnswer: (answer: Answer) => void;
  strokes: Point[][];
  onSign: (strokes: Point[][]) => void;
  isMissing: boolean;
}

export function AnswerField({
  field,
  answer,
  onAnswer,
  strokes,
  onSign,
  isMissing,
}: AnswerFieldProps): ReactElement {
  const label = field.required ? `${field.label} (required)` : field.label;
  const shared = { label, error: isMissing ? 'This is needed' : undefined };
  const text = typeof answer === 'string' ? answer : '';
  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...shared}
          multiline
          maxLength={limits.notesLength}
          value={text}
          onChange={onAnswer}
        />
      );
    case 'checkbox':
      return <Checkbox {...shared} value={answer === true} onChange={onAnswer} />;
    case 'date':
      return (
        <DateField
          {...shared}
          value={text || null}
          onChange={onAnswer}
          onClear={() => onAnswer(null)}
        />
      );
    case 'signature':
      return (
        <FieldFrame {...shared}>
          <SignaturePad
            label="Signature pad"
            className="h-44"
            invalid={isMissing}
            value={strokes}
            onChange={onSign}
          />
          <Button
            compact
            variant="quiet"
            className="self-end"
            label="Clear"
            onPress={() => onSign([])}
          />
        </FieldFrame>
      );
  }
}
