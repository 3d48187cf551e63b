import { createNameFinder } from './name-finder';
import { splitWords } from './words';

function findTenantNames(tenantNames, description) {
  const findNames = createNameFinder(tenantNames.map((tenantName) => ({ tenantName })));
  const matches = findNames(splitWords(description)).filter(({ strength }) => strength !== 'weak');
  return [...new Set(matches.map(({ tenancy }) => tenancy.tenantName))];
}

test.each([
  ['Priya Shah', 'FASTER PAYMENT FROM PRIYA SHAH REF 88213'],
  ['Priya Shah', 'shah, priya'],
  ['Priya Shah', 'MISS P SHAH RENT'],
  ['Priya Shah', 'SHAH P K'],
  ['Priya Shah', 'PK SHAH'],
  ['Priya Shah', 'PRIYA KUMARI SHAH'],
  ['Priya Shah', 'PRIYA SHA'],
  ['Priya Shah', 'Zelle payment from Priya S'],
  ['Priya Shah', 'RENT-P.SHAH/0125'],
  ['Priya Shah', 'S/O P SHAH'],
  ['Priya Shah', 'PRIYASHAH'],
  ['Priya Shah', 'SHAH RENT JAN'],
  ['Dr. Priya Shah (ground floor)', 'P SHAH'],
  ['Shah, Priya', 'P SHAH'],
  ['Jonas Müller', 'JONAS MUELLER'],
  ['Jonas Müller', 'MULLER JONAS'],
  ['Jonas Müller', 'Jonas M\ufffdller'],
  ['Jonas Mu\u0308ller', 'JONAS MUELLER'],
  ['Jonas Mueller', 'Jonas Müller'],
  ['Anna Weiß', 'ANNA WEISS'],
  ['Søren Bjørnstad', 'SOEREN BJOERNSTAD'],
  ['Łukasz Wałęsa', 'LUKASZ WALESA'],
  ['Chloé Lefèvre', 'VIR SEPA MME LEFEVRE CHLOE'],
  ["Siobhán O'Brien", 'S OBRIEN'],
  ["Siobhán O'Brien", 'SIOBHAN O BRIEN'],
  ['Eleni Konstantinopoulou', 'E KONSTANTINOP'],
  ['Jan van der Berg', 'J VAN DER BERG'],
  ['Jan van der Berg', 'J VANDERBERG'],
  ['Maria Garcia Lopez', 'MARIA GARCIA'],
  ['Maria Garcia Lopez', 'GARCIA LOPEZ MARIA'],
  ['Amy Smith-Jones', 'A SMITH JONES'],
  ['Amy Smith-Jones', 'AMY SMITHJONES'],
  ['Theresa May', 'T MAY'],
  ['Li Wei', 'WEI LI'],
  ['John & Mary Smith', 'MRS M SMITH'],
  ['John and Mary Smith', 'J & M SMITH'],
  ['Tom Okafor / Aoife Byrne', 'BYRNE AOIFE'],
  ['Acme Trading Ltd', 'ACME TRADING LIMITED'],
  ['Ольга Иванова', 'ИВАНОВА ОЛЬГА'],
])('%s is named by "%s"', (tenantName, description) => {
  expect(findTenantNames([tenantName], description)).toEqual([tenantName]);
});

test.each([
  ['John Smith', 'ROBERT SMITH'],
  ['John Smith', 'R SMITH'],
  ['John Smith', 'SMITH PLUMBING LTD'],
  ['John Smith', 'JOHN SMITHSON'],
  ['John Smith', 'JOHN S BROWN'],
  ['John Smith', 'SMITH ROBERT JOHN'],
  ['John Smith', 'JOHN BROWN AND MARY SMITH'],
  ['John Smith', 'JOHN RENT'],
  ['Adam Smith', 'J A SMITH'],
  ['Mary Smith', 'MR R SMITH'],
  ['Janet Smith', 'ROBERT SMITH JAN RENT'],
  ['Emma Smith', 'ROBERT SMITH E-TRANSFER'],
  ['Theresa May', 'RENT MAY'],
  ['Mary Jane Watson', 'MARY JANE SMITH'],
  ['Mohammed Ali Khan', 'AHMED ALI KHAN'],
  ['Jan van der Berg', 'PIET VAN DER MEER HUUR JAN'],
  ["Owen O'Brien", 'GORDON OBRIEN'],
  ['Sam Park', 'SPARK ENERGY'],
  ['?', 'ANY TEXT'],
])('%s is not named by "%s"', (tenantName, description) => {
  expect(findTenantNames([tenantName], description)).toEqual([]);
});

test.each([
  ['DANIEL SMITH', 'Daniel Smith', 'Danielle Smith'],
  ['SARAH J SMITH', 'Sarah Smith', 'John Smith'],
  ['MARIA GARCIA LOPEZ', 'Maria Garcia Lopez', 'Maria Garcia'],
])('"%s" names %s rather than %s', (description, expectedName, otherName) => {
  expect(findTenantNames([otherName, expectedName], description)).toEqual([expectedName]);
});

test('a shared initial and surname name both tenants', () => {
  const tenantNames = ['John Smith', 'Jane Smith'];
  expect(findTenantNames(tenantNames, 'J SMITH')).toEqual(tenantNames);
});
