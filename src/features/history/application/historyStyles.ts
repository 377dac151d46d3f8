import { css } from '@/src/features/pdf/domain/html';
import { themes } from '@/src/infrastructure/theme/tokens';

export const historyStyles = css`
  .panel .fact {
    flex: auto;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 6px 0 6px 18px;
    border-bottom: 1px solid ${themes.light.colors.border};
    text-align: left;
    vertical-align: top;
  }
  th {
    padding-top: 0;
    font-weight: 400;
  }
  tr > :first-child {
    padding-left: 0;
  }
  .tight {
    width: 1%;
    white-space: nowrap;
  }
  .number {
    text-align: right;
  }
  .shop {
    width: 26%;
  }
  .receipt .frame {
    height: 390px;
  }
`;
