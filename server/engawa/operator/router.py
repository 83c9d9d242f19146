from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from engawa.auth.dependencies import CurrentOperator, get_operator
from engawa.dependencies import Database
from engawa.operator import actions, inbox
from engawa.operator.schemas import ReportActionCreate, ReportDetailData, ReportPage, ReportQuery

router = APIRouter(prefix="/operator", tags=["operator"], dependencies=[Depends(get_operator)])


@router.get("/reports")
async def list_reports(db: Database, query: Annotated[ReportQuery, Query()]) -> ReportPage:
    return await inbox.list_reports(db, query)


@router.get("/reports/{report_id}")
async def get_report(db: Database, report_id: UUID) -> ReportDetailData:
    return await inbox.load_detail(db, await inbox.get_report(db, report_id))


@router.post("/reports/{report_id}/actions")
async def create_report_action(
    db: Database, operator: CurrentOperator, report_id: UUID, body: ReportActionCreate
) -> ReportDetailData:
    report = await inbox.get_report(db, report_id)
    await actions.create_action(db, operator.id, report, body.kind)
    await db.commit()
    return await inbox.load_detail(db, report)
