import { Observable } from './observable';

type Source = Pick<Observable<object>, 'get'>;

/** Reads observables, and while paused goes on reading them all as they were at that one moment. */
export class Pause {
  private readonly seen = new Set<Source>();
  private readonly state = new Observable<{ held?: Map<Source, object> }>({});

  read<T extends object>(observable: Observable<T>): T {
    this.seen.add(observable);
    return (this.state.get().held?.get(observable) as T | undefined) ?? observable.get();
  }

  subscribe<T extends object>(observable: Observable<T>, listener: () => void): () => void {
    const stops = [observable.subscribe(listener), this.state.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  }

  begin() {
    this.state.update({ held: new Map([...this.seen].map((observable) => [observable, observable.get()])) });
  }

  end() {
    this.state.update({ held: undefined });
  }
}
