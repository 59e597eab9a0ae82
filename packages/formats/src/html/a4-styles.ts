export const A4_STYLES = `
body { color: #14161F; font-size: 12.5px; line-height: 19px; overflow-wrap: anywhere; }
h1 { margin-bottom: 4px; color: #1C36B5; font-size: 28px; line-height: 34px; letter-spacing: -0.5px; }
h1.long { font-size: 20px; line-height: 26px; letter-spacing: 0; }
h2 { margin: 8px 0 6px; font-size: 18px; line-height: 24px; text-transform: uppercase; }
h3 { font-size: 14px; break-after: avoid; }
header { padding-bottom: 20px; border-bottom: 3px solid #1C36B5; }
header img { max-width: 120px; max-height: 76px; }
section { margin-top: 20px; }

.row { display: flex; align-items: flex-start; justify-content: space-between; gap: 24px; }
.grow { flex: 1; min-width: 0; }
.stack > * + * { margin-top: 12px; }
.right { text-align: right; }
.unbroken { break-inside: avoid; }
.multiline { white-space: pre-line; }
.muted, .caption { color: #555966; }
.caption { font-size: 12px; }
.large { font-size: 15px; line-height: 22px; font-weight: 600; }
.declaration { margin-bottom: 12px; text-align: center; font-weight: 600; }
.stamp { display: inline-block; margin-top: 4px; padding: 2px 10px; border: 2px solid; border-radius: 6px;
  color: #B5211A; text-transform: uppercase; }

.values { min-width: 244px; max-width: 300px; }
.value { display: flex; justify-content: space-between; gap: 16px; padding: 2px 0; }
.value > :first-child { flex: none; color: #555966; }
.value > :last-child { text-align: right; }
.totals { min-width: 270px; }
.totals .value > :last-child, .figure { font-variant-numeric: tabular-nums; }
.total { margin-top: 6px; padding-top: 6px; border-top: 1.5px solid; font-size: 18px; line-height: 24px; }
.total .value > *, .balance .value > * { color: inherit; font-weight: 600; }
.balance { font-size: 14px; }
.figure { min-width: 160px; padding: 22px 16px; border-radius: 12px; background: #E8EBFB; color: #16298F;
  text-align: right; white-space: nowrap; flex: none; }
.figure b { display: block; font-size: 22px; line-height: 28px; }
.upi { display: flex; align-items: center; gap: 16px; margin-top: 20px; }
.upi svg { flex: none; }
.signature { width: 220px; text-align: right; }
.signature div { margin-top: 48px; padding-top: 4px; border-top: 1px solid #8A8C94; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 9px 0 9px 10px; text-align: left; vertical-align: top; }
th { border-bottom: 1.5px solid #14161F; color: #555966; font-size: 0.96em; overflow-wrap: normal; }
td { border-bottom: 1px solid #E2E0DA; }
th:first-child, td:first-child { padding-left: 0; }
td.text { min-width: 90px; }
td.code, td.number { white-space: nowrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.dense th, .dense td { padding-top: 3px; padding-bottom: 3px; }
.narrow { font-size: 10px; line-height: 15px; }
.narrow :is(th, td):not(:first-child) { padding-left: 8px; }
.sum { break-before: avoid; }
.sum td { border-bottom: 0; font-weight: 600; }`;
