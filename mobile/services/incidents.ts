import type { Page, PageQuery } from '@machiakari/core/api/common';
import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Category, Cell, Incident } from '@machiakari/core/api/incidents';
import type { Http } from './http';

export async function fetchIncidentPage(http: Http, params: IncidentFilter & PageQuery, signal: AbortSignal) {
  return (await http.get<Page<Incident>>('/incidents', { params, signal })).data;
}

export async function fetchCells(http: Http, params: IncidentFilter & { zoom: number }, signal: AbortSignal) {
  return (await http.get<Page<Cell>>('/incidents/cells', { params, signal })).data.items;
}

export async function fetchOneIncident(http: Http, id: string, signal: AbortSignal) {
  return (await http.get<Incident>(`/incidents/${encodeURIComponent(id)}`, { signal })).data;
}

export async function fetchCategories(http: Http) {
  return (await http.get<Page<Category>>('/categories')).data.items;
}
