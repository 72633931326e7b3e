import { Type } from 'typebox';

export const CellProblemResponse = Type.Object({
  rowNumber: Type.Integer(),
  column: Type.String(),
  value: Type.String(),
  code: Type.String(),
});
