import type { ReactElement, ReactNode } from "react"

interface PanelCardProps {
  title: string
  hint?: string
  children: ReactNode
}

export function PanelCard({ title, hint, children }: PanelCardProps): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {hint && <p>{hint}</p>}
      </header>
      {children}
    </section>
  )
}
