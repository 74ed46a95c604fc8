import { serveWorkerTask } from "../../infrastructure/workerTask";
import { convertDrawing } from "./convertDrawing";

await serveWorkerTask(convertDrawing);
