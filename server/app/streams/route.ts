import { endpoints } from "@county-revenue/core";
import { createStream, listStreams } from "@/lib/admin/streams";
import { route } from "@/lib/http/route";

export const GET = route(endpoints.listStreams, listStreams);
export const POST = route(endpoints.createStream, createStream);
