import { ATTRIBUTE_GROUPS } from '@machiakari/core/attributes/groups';
import { SHAPES } from '@machiakari/core/avatars/catalogue';

const FRAUD_CALL = `'fraud call' = any(attributes)`;
const HAS_HOUR = `time_precision in ('minute', 'hour')`;
const MONTH = `case when time_precision = 'year' then 'Month unknown' else to_char(in_japan, 'YYYY Mon') end`;

const itemPart = (part, slots) =>
  `unnest(array(select split_part(item ->> 'itemId', ':', ${part})
    from jsonb_array_elements(avatar_spec -> 'items') as item where item ->> 'slot' ${slots}))`;

/** What each table of the English page should hold, counted by PostgreSQL alone. Labels are in lower case. */
export async function countsBySql({ services }, condition) {
  async function countBy(label, among, nameOf = (code) => code) {
    const { rows } = await services.pool.query(
      `select ${label} as label, count(*)::int
       from incidents join categories on code = category,
         timezone('Asia/Tokyo', dated_at) as in_japan
       where status <> 'withdrawn' and ${condition} and ${among} group by 1`,
    );
    const named = rows.map(({ label, count }) => [nameOf(label)?.toLowerCase(), count]);
    return Object.fromEntries(named.filter(([name]) => name));
  }
  const others = `not ${FRAUD_CALL}`;
  const attributes = (group, among = others) =>
    countBy('unnest(attributes)', among, (code) =>
      code === 'fraud call' ? '' : ATTRIBUTE_GROUPS[group][code]?.en,
    );

  return {
    total: (await countBy(`'all'`, 'true')).all,
    fraudCalls: (await countBy(`'all'`, FRAUD_CALL)).all,
    unknownHour: (await countBy(`'all'`, `${others} and not ${HAS_HOUR}`)).all,
    byArea: (label) => countBy(label, others),
    hours: await countBy(`to_char(in_japan, 'Dy FMHH24')`, `${others} and ${HAS_HOUR}`),
    tables: {
      'By type': await countBy('label_en', others),
      'By month': await countBy(MONTH, others),
      'Who was affected': await attributes('victim'),
      'Where it happened': await attributes('setting'),
      'What was done': await attributes('act'),
      Animals: await attributes('animal'),
      'Clothes and belongings': await countBy(
        itemPart(1, `<> 'vehicle'`),
        others,
        (code) => SHAPES.get(code).en,
      ),
      'Colours worn': await countBy(itemPart(2, `<> 'vehicle'`), others),
      Vehicles: await countBy(itemPart(1, `= 'vehicle'`), others),
      'Fraud calls by month': await countBy(MONTH, FRAUD_CALL),
      'Fraud calls by method': await attributes('act', FRAUD_CALL),
    },
  };
}
