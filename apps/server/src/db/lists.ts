import { OperatorNode, PrimitiveValueListNode, ValueNode, type BinaryOperationNode } from 'kysely';

/**
 * The list in `column in (…)`, as one value. Both databases are sent it as JSON, so that the text
 * of a query, and with it its plan, is the same however long the list is. It may be empty.
 */
export function listIn({ operator, rightOperand }: BinaryOperationNode): ValueNode | null {
  if (!OperatorNode.is(operator) || operator.operator !== 'in') return null;
  if (PrimitiveValueListNode.is(rightOperand)) return ValueNode.create(rightOperand.values);
  return ValueNode.is(rightOperand) ? rightOperand : null;
}
