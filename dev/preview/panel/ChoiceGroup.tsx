import type { ReactElement } from 'react';

interface ChoiceGroupProps<Choice> {
  title: string;
  choices: readonly Choice[];
  selectedChoice: Choice;
  onSelect: (choice: Choice) => void;
}

export function ChoiceGroup<Choice extends { label: string }>({
  title,
  choices,
  selectedChoice,
  onSelect,
}: ChoiceGroupProps<Choice>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {choices.map(choice => (
        <button
          key={choice.label}
          type="button"
          aria-pressed={choice === selectedChoice}
          onClick={() => onSelect(choice)}
        >
          {choice.label}
        </button>
      ))}
    </fieldset>
  );
}
