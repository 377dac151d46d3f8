import { vehicleColors } from '@/src/features/diagrams/domain/vehicleColors';
import { css } from '@/src/features/pdf/domain/html';
import { themes } from '@/src/infrastructure/theme/tokens';

const { colors } = themes.light;

function paintedAsVehicle(place: number) {
  const { body, edge, ink } = vehicleColors(place);
  return css`
    border: 1px solid ${colors[edge]};
    background: ${colors[body]};
    color: ${colors[ink]};
  `;
}

// The overview's columns line up with those of the vehicles beneath it.
export const reportStyles = css`
  .overview {
    font-size: 14px;
    line-height: 1.35;
  }
  .overview .columns {
    display: grid;
    grid-template-columns: calc((100% + 32px) / 3) calc((100% - 40px) / 3) 1fr;
    gap: 12px 16px;
  }
  .overview .quiet {
    font-size: 12.5px;
  }
  .hurt {
    color: ${colors.error};
  }
  .next > .entry {
    padding-top: 10px;
    border-top: 1px solid ${colors.border};
  }
  span.label {
    margin-right: 2px;
  }
  ul {
    padding-left: 15px;
  }
  .value {
    display: inline-block;
    vertical-align: top;
  }
  .person {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
  }
  section .columns > .fact {
    max-width: calc(25% - 12px);
  }
  section .columns > .fact:last-child {
    max-width: none;
  }
  .lettered,
  .impact,
  .sketch {
    display: flex;
    align-items: flex-start;
    gap: 12px;
  }
  .lettered > :last-child,
  .spaced {
    flex: 1;
    min-width: 0;
  }
  .spaced > * + * {
    margin-top: 8px;
  }
  .key {
    align-items: center;
  }
  .letter {
    flex: none;
    width: 28px;
    margin-top: 3px;
    border-radius: 6px;
    font-size: 15px;
    font-weight: 700;
    line-height: 26px;
    text-align: center;
  }
  .own {
    ${paintedAsVehicle(0)}
  }
  .other {
    ${paintedAsVehicle(1)}
  }
  .impact {
    height: 100%;
    padding: 12px 14px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
  }
  .spaced > .fact .strong {
    font-weight: 400;
  }
  .sketch {
    gap: 24px;
  }
  .sketch svg {
    border: 1px solid ${colors.border};
    border-radius: 8px;
  }
`;
