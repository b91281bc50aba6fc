import type { ColumnRule } from '@/api/imports';

/** The name and the containers identify an item unless the user says otherwise. */
export function changeTarget(rule: ColumnRule, target: ColumnRule['target']): ColumnRule {
  if (target === rule.target) return rule;
  return {
    ...rule,
    target,
    separator: target === 'tags' ? ',' : null,
    isKey: target === 'name' || target === 'container',
    ...(target === 'status' && { fieldType: 'string', format: '' }),
  };
}

/** One column is the name: when another takes over, the former becomes a field. */
export function replaceRule(
  mapping: readonly ColumnRule[],
  columnIndex: number,
  newRule: ColumnRule,
): ColumnRule[] {
  return mapping.map((rule, index) => {
    if (index === columnIndex) return newRule;
    return newRule.target === 'name' && rule.target === 'name' ? changeTarget(rule, 'field') : rule;
  });
}

/** Applies the user's answer to every column that leaves the same question open. */
export function resolveAmbiguity(
  mapping: readonly ColumnRule[],
  answer: Partial<Pick<ColumnRule, 'dateOrder' | 'decimalMark'>>,
): ColumnRule[] {
  return mapping.map((rule) => ({
    ...rule,
    dateOrder: rule.dateOrder ?? answer.dateOrder ?? null,
    decimalMark: rule.decimalMark ?? answer.decimalMark ?? null,
  }));
}
